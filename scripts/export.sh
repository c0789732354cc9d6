#!/usr/bin/env bash
# Exports one platform to dist/<platform>, or to dist/<name> when a name follows.
set -euo pipefail

EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 npx expo export --platform "$1" --output-dir "dist/${2:-$1}" \
  $([ "$(uname -sm)" = 'Linux aarch64' ] && echo --no-bytecode) # Hermes has no compiler there.
