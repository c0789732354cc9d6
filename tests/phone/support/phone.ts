import { test as base, expect } from '@playwright/test'
import { launch } from '../../../headless/phone'
import { User } from '../../../headless/user'
import { isText, textIn } from '../../../headless/views'

export { expect }
export { WINDOWS } from '../../../headless/devices'
export const PLATFORMS = ['ios', 'android']
export const ON_NAS = { tab: 'nas', language: 'system' }

/** Every test also fails on an error or a warning in any app that it opened. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  open: async ({}, provide) => {
    const problems = []
    await provide(async (options) => {
      const phone = await launch({ timeoutMs: 20_000, ...options })
      problems.push(phone.problems)
      return new User(phone)
    })
    expect(problems.flat()).toEqual([])
  },
})

export const recordsOf = ({ phone }) =>
  Object.fromEntries(
    [...phone.stored].map(([key, json]) => [key.slice('v1/'.length), JSON.parse(json)]),
  )

export const wordsOn = (user) => user.views.filter(isText).map(textIn).join('|')
