#!/bin/bash
# An Xcode build phase: writes the build settings into the built app's Info.plist.
set -eo pipefail

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
settings_script="$SRCROOT/../scripts/buildSettings.js"

set_plist_value() {
  local value
  value="$("$NODE_BINARY" "$settings_script" "$2")"
  plutil -replace "$1" -string "$value" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" "$settings_script" --check-release
fi

set_plist_value TramoMapsAPIKey mapsApiKey
set_plist_value CFBundleShortVersionString version
set_plist_value CFBundleVersion buildNumber
