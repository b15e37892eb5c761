#!/bin/sh
# An Xcode build phase: writes package.json's version into the built app's Info.plist.
set -eu

version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
for key in CFBundleShortVersionString CFBundleVersion; do
  plutil -replace "$key" -string "$version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done
