const { basename } = require('node:path')

/** Turns an icon's file into an element that keeps its name, so that tests can tell icons apart. */
module.exports = {
  process: (_source, path) => ({
    code: `module.exports = (props) => require('react').createElement('Icon', { ...props, name: '${basename(path, '.svg')}' })`,
  }),
}
