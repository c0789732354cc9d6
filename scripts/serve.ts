import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import handler from 'serve-handler'

/** Serves an exported build on a free local port until the process ends, and gives its address. */
export async function serve(folder: string): Promise<string> {
  const server = createServer((request, response) => handler(request, response, { public: folder }))
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}
