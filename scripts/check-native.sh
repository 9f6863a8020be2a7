#!/usr/bin/env bash
# Runs every check of the Android and iOS apps that needs neither the Android SDK nor Xcode.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

# Metro's cache ignores API_URL, so these bundles get a cache of their own.
export TMPDIR=$output_directory

build_bundle() {
  local platform=$1 api_url=$2
  API_URL=$api_url npx react-native bundle --platform "$platform" --entry-file index.js \
    --dev false --minify false --max-workers 2 \
    --bundle-output "$output_directory/$platform.js" \
    --sourcemap-output "$output_directory/$platform.js.map"
}

compile_bundle() {
  local bundle_path=$1 binary_directory
  case "$(uname -sm)" in
    Darwin*) binary_directory=osx-bin ;;
    'Linux x86_64') binary_directory=linux64-bin ;;
    *)
      echo "Skipped hermesc: hermes-compiler has no binary for $(uname -sm)"
      return
      ;;
  esac
  "node_modules/hermes-compiler/hermesc/$binary_directory/hermesc" -w -O -emit-binary \
    -out "$bundle_path.hbc" "$bundle_path"
}

echo '== Autolinking'
npx react-native config >"$output_directory/config.json"
node scripts/check-autolinking.mjs "$output_directory/config.json"

echo '== Codegen'
node node_modules/react-native/scripts/generate-codegen-artifacts.js \
  --path . --targetPlatform all --outputPath "$output_directory/codegen" \
  >"$output_directory/codegen.log" || { cat "$output_directory/codegen.log" && exit 1; }

echo '== A release bundle refuses an http API_URL'
http_log=$(build_bundle android http://thaan.invalid 2>&1 || true)
if [[ $http_log != *'needs an https API_URL'* ]]; then
  echo "Expected the https error from Metro, but got: $http_log" >&2
  exit 1
fi

for platform in android ios; do
  echo "== Release bundle for $platform"
  build_bundle "$platform" https://thaan.invalid
  node scripts/check-bundle.mjs "$output_directory/$platform.js"
  compile_bundle "$output_directory/$platform.js"
done
