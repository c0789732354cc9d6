import { test as base, expect } from '@playwright/test'
import { launch } from '../../../headless/phone'
import { User } from '../../../headless/user'

export { expect }
export { WINDOWS } from '../../../headless/devices'
export const PLATFORMS = ['ios', 'android']
export const ON_NAS = { tab: 'nas', language: 'system' }

/** Every test also fails on an error or a warning in any app that it opened. */
export const test = base.extend({
  open: async ({}, provide) => {
    const phones = []
    await provide(async (options) => {
      phones.push(await launch({ timeoutMs: 20_000, ...options }))
      return new User(phones.at(-1))
    })
    expect(phones.flatMap((phone) => phone.problems)).toEqual([])
  },
})
