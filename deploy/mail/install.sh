#!/bin/sh
# Configures Postfix and Dovecot for cms, as root. It starts nothing. See docs/mail.md.
set -eu

: "${MAIL_HOST:?is the name on the certificate, like mail.example.com}"
: "${TLS_CERT:?is the path of the certificate chain}"
: "${TLS_KEY:?is the path of the private key}"
: "${CMS_USER:=cms}" "${MAIL_USER:=vmail}"
: "${MX_PORT:=25}" "${SMTP_PORT:=587}" "${IMAP_PORT:=993}" "${DOVEADM_PORT:=4080}"
# ROOT puts a whole private instance under one folder, and LISTEN keeps it to one address.
: "${ROOT:=}" "${LISTEN:=}"

fail() {
  echo "$1" >&2
  exit 1
}
[ "$(id -u)" = 0 ] || fail 'Run this as root.'
command -v postfix >/dev/null || fail 'Install postfix first.'
dovecot --version | grep -q '^2\.3\.' || fail 'This configuration needs Dovecot 2.3 (dovecot-imapd and dovecot-lmtpd).'
id "$CMS_USER" >/dev/null 2>&1 || fail "There is no user $CMS_USER. Set CMS_USER to the one that runs cms."
id "$MAIL_USER" >/dev/null 2>&1 || useradd --system --user-group --shell /usr/sbin/nologin "$MAIL_USER"

here=$(dirname "$0")
mail_dir=$ROOT/var/lib/cms-mail
settings=$ROOT/etc/cms-mail.env
reload="$(command -v postfix) -c $ROOT/etc/postfix reload"
key=$(sed -n 's/^CMS_DOVEADM_KEY=//p' "$settings" 2>/dev/null || true)
: "${key:=$(od -An -N24 -tx1 /dev/urandom | tr -d ' \n')}"

umask 022
mkdir -p "$ROOT/etc/postfix" "$ROOT/etc/dovecot" "$ROOT/var/spool/postfix" "$ROOT/var/lib" "$ROOT/run"
install -d -o "$MAIL_USER" -m 700 "$ROOT/var/vmail"
install -d -o "$CMS_USER" -m 755 "$mail_dir"
# Files take the group of these folders, so Postfix never sees a password hash.
for reader in postfix dovecot; do install -d -o "$CMS_USER" -g $reader -m 2750 "$mail_dir/$reader"; done
for map in postfix/domains postfix/mailboxes postfix/aliases dovecot/users; do
  [ -e "$mail_dir/$map" ] || install -o "$CMS_USER" -g "${map%/*}" -m 640 /dev/null "$mail_dir/$map"
done

# Writes standard input to $1 with mode $2, keeping what was there as a numbered backup.
put() { install -D --backup=numbered -m "$2" /dev/stdin "$1"; }

# The script goes in through a here-document, which keeps the key out of the process list.
fill() {
  sed -f - "$here/$1" <<SED
s|@ROOT@|$ROOT|g
s|@MAIL_DIR@|$mail_dir|g
s|@MAIL_HOST@|$MAIL_HOST|g
s|@TLS_CERT@|$TLS_CERT|g
s|@TLS_KEY@|$TLS_KEY|g
s|@MAIL_USER@|$MAIL_USER|g
s|@MAIL_GROUP@|$(id -gn "$MAIL_USER")|g
s|@POSTFIX_INTERFACES@|${LISTEN:-all}|g
s|@DOVECOT_INTERFACES@|${LISTEN:-*, ::}|g
s|@MX_PORT@|$MX_PORT|g
s|@SMTP_PORT@|$SMTP_PORT|g
s|@IMAP_PORT@|$IMAP_PORT|g
s|@DOVEADM_PORT@|$DOVEADM_PORT|g
s|@DOVEADM_KEY@|$key|g
SED
}

fill main.cf | put "$ROOT/etc/postfix/main.cf" 644
fill master.cf | put "$ROOT/etc/postfix/master.cf" 644
fill dovecot.conf | put "$ROOT/etc/dovecot/dovecot.conf" 600

# Reloading Postfix is the one thing that cms does as root.
if [ "$(id -u "$CMS_USER")" != 0 ]; then
  echo "$CMS_USER ALL=(root) NOPASSWD: $reload" | put "$ROOT/etc/sudoers.d/cms-mail" 440
  reload="sudo -n $reload"
fi

put "$settings" 600 <<SETTINGS
CMS_MAIL_HOST=$MAIL_HOST
CMS_MAIL_IMAP_PORT=$IMAP_PORT
CMS_MAIL_SMTP_PORT=$SMTP_PORT
CMS_MAIL_DIR=$mail_dir
CMS_MAIL_RELOAD="$reload"
CMS_DOVEADM_URL=http://127.0.0.1:$DOVEADM_PORT
CMS_DOVEADM_KEY=$key
SETTINGS

echo "Restart Postfix and Dovecot, then start cms with the settings in $settings."
