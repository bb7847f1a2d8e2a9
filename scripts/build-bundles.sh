#!/usr/bin/env bash
# Bundles the phone entry point for both platforms and compiles it to Hermes bytecode. Needs no SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

case "$(uname -s)" in
  Darwin) compiler_directory=osx-bin ;;
  *) compiler_directory=linux64-bin ;;
esac

for platform in android ios; do
  output_directory="build/bundles/$platform"
  mkdir -p "$output_directory"
  npx react-native bundle --platform "$platform" --dev false --minify true --entry-file index.js \
    --bundle-output "$output_directory/index.js" --assets-dest "$output_directory"
  "node_modules/hermes-compiler/hermesc/$compiler_directory/hermesc" -w -O -output-source-map \
    -emit-binary -out "$output_directory/index.hbc" "$output_directory/index.js"
  echo "$platform bytecode: $(($(wc -c <"$output_directory/index.hbc") / 1000)) kB"
done
