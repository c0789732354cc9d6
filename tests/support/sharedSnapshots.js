/** One snapshot file for both platforms, which must look the same. */
module.exports = {
  resolveSnapshotPath: (testPath, extension) => testPath + extension,
  resolveTestPath: (snapshotPath, extension) => snapshotPath.slice(0, -extension.length),
  testPathForConsistencyCheck: 'tests/app/look.test.tsx',
}
