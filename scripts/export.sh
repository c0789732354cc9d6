#!/usr/bin/env bash
# Exports one platform to dist/<platform>. A phone's bundle stays JavaScript, so that Node can run it.
set -euo pipefail

EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 npx expo export --platform "$1" --output-dir "dist/$1" --no-bytecode "${@:2}"
