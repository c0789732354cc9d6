export const FRAME_MS = 16
const MOST_TASKS = 5000

interface Timer {
  task: () => void
  at: number
  every?: number
}

/** Virtual time, so that waiting costs nothing and every run is the same. */
export class Clock {
  now = 0
  private lastId = 0
  private readonly timers = new Map<number, Timer>()

  after = (task: () => void, ms = 0, every?: number): number => {
    this.timers.set(++this.lastId, { task, at: this.now + ms, every })
    return this.lastId
  }

  cancel = (id: number): void => void this.timers.delete(id)

  /** Hands each task to `run` as it falls due. */
  advance(ms: number, run: (task: () => void) => void): void {
    const end = this.now + ms
    for (let tasks = 0; tasks < MOST_TASKS; tasks++) {
      const [next] = [...this.timers].sort(([, a], [, b]) => a.at - b.at)
      if (!next || next[1].at > end) return void (this.now = end)
      const [id, timer] = next
      this.now = timer.at
      if (timer.every) timer.at += timer.every
      else this.cancel(id)
      run(timer.task)
    }
    throw new Error('The app never came to rest')
  }
}
