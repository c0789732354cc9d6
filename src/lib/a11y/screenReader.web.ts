const liveRegion = document.body.appendChild(document.createElement('div'))
liveRegion.setAttribute('aria-live', 'polite')
liveRegion.className = 'sr-only'

export function announce(text: string): void {
  liveRegion.textContent = text
}

export function moveFocusTo(view: HTMLElement | null): void {
  view?.focus({ preventScroll: true })
}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language
}
