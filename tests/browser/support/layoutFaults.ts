/** Runs in the page. Lists text that is clipped, broken or overlapped, small targets, and the fold's use. */
export function layoutFaults() {
  const SLACK = 1.5
  const root = document.querySelector('[aria-modal]') ?? document.getElementById('root')
  const faults = []
  const centre = innerWidth / 2
  const onFold = (box) =>
    innerWidth >= 700 && box.right > centre - 24 + SLACK && box.left < centre + 24 - SLACK
  const scrolls = (element) => getComputedStyle(element).overflowY === 'auto'

  // Word by word, since the space at the end of a line may hang outside its box.
  const wordBoxes = (node) =>
    [...node.data.matchAll(/\S+/g)].flatMap(({ 0: text, index }) => {
      const range = document.createRange()
      range.setStart(node, index)
      range.setEnd(node, index + text.length)
      if (
        /^[\p{Script=Latin}\p{Script=Cyrillic}\d.,]+$/u.test(text) &&
        range.getClientRects().length > 1
      )
        faults.push(`broken: ${text}`)
      return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => {
        // A font's own box is taller than its letters.
        return { text, left, right, top: top + height / 4, bottom: bottom - height / 4 }
      })
    })

  const words = []
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement.checkVisibility()) continue
    for (const word of wordBoxes(node)) {
      const { text } = word
      if (onFold(word)) faults.push(`on the fold: ${text}`)
      if (word.left < 0 || word.right > innerWidth) faults.push(`off screen: ${text}`)

      for (let box = node.parentElement; box !== root; box = box.parentElement) {
        if (scrolls(box)) word.scroller = box
        if (getComputedStyle(box).display === 'contents') continue
        const edge = box.getBoundingClientRect()
        const sideways = word.left < edge.left - SLACK || word.right > edge.right + SLACK
        const upOrDown = word.top < edge.top - SLACK || word.bottom > edge.bottom + SLACK
        if (sideways || (upOrDown && !word.scroller)) faults.push(`out of its box: ${text}`)
      }
      words.push(word)
    }
  }

  words.forEach((a, position) => {
    for (const b of words.slice(position + 1).filter((word) => word.scroller === a.scroller)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left)
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)
      if (across > SLACK && down > SLACK) faults.push(`overlap: ${a.text} / ${b.text}`)
    }
  })

  for (const scroller of new Set(words.map((word) => word.scroller).filter(Boolean))) {
    if (scroller.clientHeight < Math.min(scroller.scrollHeight, 88))
      faults.push('no room to scroll')
    if (scroller.scrollWidth > scroller.clientWidth + SLACK) faults.push('sideways overflow')
  }

  for (const control of root.querySelectorAll(
    'button, input, [role=radio], [role=switch], [role=tab]',
  )) {
    if (!control.checkVisibility()) continue
    const box = control.getBoundingClientRect()
    const narrowest = control.role === 'switch' ? 23.9 : 43.9
    if (box.width < narrowest || box.height < 43.9) faults.push(`small: ${control.dataset.testid}`)
    if (onFold(box)) faults.push(`on the fold: ${control.dataset.testid}`)
  }
  return [...new Set(faults)]
}
