#!/usr/bin/env bash
# Puts `swift` and `swiftc` on PATH on Debian 12, which has no Swift package. The compiler is Debian
# 13's, installed in a chroot. Run as root; a repeated run changes nothing.
set -euo pipefail

CHROOT_DIRECTORY=/opt/swift-chroot
WRAPPER_DIRECTORY=/usr/local/bin

install_chroot() {
	if ! command -v debootstrap >/dev/null; then
		apt-get update
		apt-get install -y --no-install-recommends debootstrap debian-archive-keyring
	fi
	# An interrupted installation leaves a directory that debootstrap cannot resume.
	rm -rf --one-file-system "$CHROOT_DIRECTORY"
	unshare --mount debootstrap --variant=minbase trixie "$CHROOT_DIRECTORY"
	DEBIAN_FRONTEND=noninteractive chroot "$CHROOT_DIRECTORY" \
		apt-get install -y --no-install-recommends swiftlang swiftlang-dev g++ git tzdata
	touch "$CHROOT_DIRECTORY/.installed"
}

# The wrapper mounts the working directory at the same path inside the chroot, in a private mount
# namespace, so the compiler sees only files below the directory from which it is called.
install_wrapper() {
	local command_name=$1
	cat >"$WRAPPER_DIRECTORY/$command_name" <<WRAPPER
#!/bin/sh
exec unshare --mount sh -ec '
	mkdir -p "$CHROOT_DIRECTORY\$PWD"
	mount --bind "\$PWD" "$CHROOT_DIRECTORY\$PWD"
	mount --rbind /dev "$CHROOT_DIRECTORY/dev"
	mount -t proc proc "$CHROOT_DIRECTORY/proc"
	exec chroot "$CHROOT_DIRECTORY" env --chdir="\$PWD" /usr/bin/$command_name "\$@"
' $command_name "\$@"
WRAPPER
	chmod +x "$WRAPPER_DIRECTORY/$command_name"
}

if command -v swift >/dev/null; then
	exit 0
fi
if [ ! -e "$CHROOT_DIRECTORY/.installed" ]; then
	install_chroot
fi
install_wrapper swiftc
install_wrapper swift
