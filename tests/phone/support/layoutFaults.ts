import { setInLines, wordsOf } from '../../../headless/text'
import {
  isDrawing,
  isInput,
  isModal,
  isScroll,
  isText,
  lineage,
  textIn,
} from '../../../headless/views'

const SLACK = 1

const nameOf = (view) =>
  view.props.testID ?? (textIn(view).slice(0, 30) || `part of ${nameOf(view.parent)}`)
const isMark = (view) => isText(view) || isInput(view) || isDrawing(view)
const wrapped = (view) => !isText(view) && view.box.x === 0
const floats = ({ props }) => props.position === 'absolute'
const scrollOf = (view) => lineage(view).slice(1).find(isScroll)
export const isControl = (view) => isInput(view) || (view.props.onClick && view.props.accessible)

/** A negative margin is a spill on purpose. */
function spills(view) {
  const { box, parent, props } = view
  if (!parent || isModal(view) || floats(view) || isScroll(parent)) return false
  const beyond = {
    Left: -box.x,
    Top: -box.y,
    Right: box.x + box.width - parent.box.width,
    Bottom: box.y + box.height - parent.box.height,
  }
  return Object.entries(beyond).some(
    ([side, by]) => by > SLACK - Math.min(Number(props[`margin${side}`]) || 0, 0),
  )
}

function textFaults(view, { fontScale, platform }) {
  const { box, props } = view
  const padding = (...sides) => sides.reduce((sum, side) => sum + (props[`padding${side}`] ?? 0), 0)
  const room = box.width - padding('Left', 'Right', 'Horizontal', 'Horizontal')
  const { height, lines, broken } = setInLines(wordsOf(view.node, fontScale), room)
  return {
    [`breaks "${broken[0]}"`]: broken.length > 0,
    // iOS drops a line that is short by a hair.
    'loses its last line':
      box.height - padding('Top', 'Bottom') <
      height - (platform === 'ios' && lines > 1 ? 1e-9 : SLACK),
  }
}

/** What is wrong with the screen as Yoga has laid it out, each as "kind: where". */
export function layoutFaults(user) {
  const { surface, device, editing } = user.phone
  const { width, height, insets } = device.window
  const { views } = user
  const frames = new Map(views.map((view) => [view, surface.frameOf(view)]))
  // Above a keyboard, a suggested size may take the room of the list that it answers.
  const suggesting = editing && user.sees('size-suggestion')
  const marks = views.filter(isMark)
  const scrolls = new Map(views.map((view) => [view, scrollOf(view)]))

  function placeFaults(view) {
    const { x, y, width: wide, height: tall } = frames.get(view)
    const scroll = scrolls.get(view)
    const offset = scroll ? surface.offsetOf(scroll) : 0
    const toTheEnd = scroll ? Math.max(scroll.children[0].box.height - scroll.box.height, 0) : 0
    const [top, bottom] = [y + offset, y + offset + tall - toTheEnd]
    return {
      'under a notch':
        Math.min(
          x - insets.left,
          width - insets.right - x - wide,
          top - insets.top,
          height - insets.bottom - bottom,
        ) < -SLACK,
      'on the fold': width >= 700 && Math.abs(x + wide / 2 - width / 2) < wide / 2 + 24 - SLACK,
    }
  }

  function overlaps(a, b) {
    if (scrolls.get(a) !== scrolls.get(b)) return false
    if (a.parent === b.parent && (floats(a) || floats(b))) return false
    const [one, two] = [frames.get(a), frames.get(b)]
    const shared = (at, size) =>
      Math.min(one[at] + one[size], two[at] + two[size]) - Math.max(one[at], two[at])
    // A line of text is taller than its letters.
    return shared('x', 'width') > SLACK && shared('y', 'height') > 4 + SLACK
  }

  return [
    ...new Set(
      views.flatMap((view) => {
        const { box, props, children } = view
        const covered =
          isMark(view) && marks.slice(0, marks.indexOf(view)).find((other) => overlaps(view, other))
        const faults = {
          spills: spills(view),
          [`overlaps "${covered && nameOf(covered)}"`]: covered,
          'too small to tap':
            isControl(view) &&
            (box.height < 43.5 || box.width < (props.role === 'switch' ? 23.5 : 43.5)),
          'no room to scroll':
            isScroll(view) &&
            !suggesting &&
            box.height < Math.min(children[0].box.height, 44) - SLACK,
          'parted from its figure': /-tib$/.test(props.testID) && wrapped(view.parent.children[1]),
          'out of view': view.tag === editing?.tag && !user.hasInView(props.testID),
          ...(isText(view) && textFaults(view, device)),
          ...((isMark(view) || isControl(view)) && placeFaults(view)),
        }
        return Object.keys(faults)
          .filter((kind) => faults[kind])
          .map((kind) => `${kind}: ${nameOf(view)}`)
      }),
    ),
  ]
}
