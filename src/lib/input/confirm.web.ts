import type { Confirmation } from './confirm'

export function askToConfirm({ title, message, onAccept }: Confirmation): void {
  if (window.confirm(`${title}\n\n${message}`)) onAccept()
}
