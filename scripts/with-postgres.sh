#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on a free loopback port,
# and TEST_DATABASE_RESTART holding a shell command that crashes it and starts it again.
set -euo pipefail

if ! compgen -G "/usr/lib/postgresql/*/bin/initdb" >/dev/null; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends postgresql
fi
bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d)
port=$(node -e 'const s = require("net").createServer().listen(0, "127.0.0.1", () => { process.stdout.write(`${s.address().port}`); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres pg_ctl stop -m immediate || true; rm -rf "$folder"' EXIT
postgres initdb -U postgres -A trust -E UTF8 --locale C.UTF-8 --no-sync
postgres pg_ctl start -w -l "$folder/log" -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300"
restart=("${as_owner[@]}" "$bin/pg_ctl" -D "$folder/data" restart -w -m immediate -l "$folder/log")

TEST_DATABASE_RESTART="cd $folder && ${restart[*]@Q}" \
  TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
