#!/usr/bin/env bash
# Runs a command with a Chromium for Playwright, installing one if the machine has none.
set -euo pipefail

if [ -z "${CHROMIUM:-}" ]; then
  if [ "$(id -u)" = 0 ] && grep -qs '^ID=debian' /etc/os-release; then
    # Without the CJK fonts, Japanese text would be measured as empty boxes.
    dpkg -s chromium fonts-noto-cjk >/dev/null 2>&1 ||
      { apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium fonts-noto-cjk; }
  fi
  CHROMIUM=$(command -v chromium) || npx playwright install --with-deps chromium
fi

export CHROMIUM
exec "$@"
