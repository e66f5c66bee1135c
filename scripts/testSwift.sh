#!/usr/bin/env bash
# Checks the syntax of every Swift file, then runs XCTest on the Foundation-only ones.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v swift >/dev/null; then
	echo 'swift is not on PATH. Install Xcode or a Swift 6 toolchain; see docs/watch.md.' >&2
	exit 1
fi

# The watchOS target includes the code inside `#if os(watchOS)`. Parsing needs no SDK.
find targets modules -name '*.swift' -print0 |
	xargs -0 swiftc -frontend -parse -target arm64-apple-watchos10.0
swift test --scratch-path output/swift
