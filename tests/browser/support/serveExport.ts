import { serve } from '../../../scripts/serve'

export default async function serveExport() {
  process.env.APP_URL = await serve('dist/web')
}
