# MySQL for one CI run, on a free loopback port. Sourced by .ci/run.

readonly START_TIMEOUT_SECONDS=60
# The data is discarded, so MySQL need not survive a crash, encrypt loopback traffic or
# instrument statements.
readonly DISPOSABLE_MYSQL_OPTIONS=(
  --innodb-doublewrite=OFF
  --innodb-flush-log-at-trx-commit=0
  --innodb-flush-method=nosync
  --innodb-log-writer-threads=OFF
  --performance-schema=OFF
  --skip-log-bin
  --tls-version=
)
service_pids=()

find_free_port() {
  python3 -c "import socket; print(socket.create_server(('127.0.0.1', 0)).getsockname()[1])"
}

wait_until_listening() {
  local port=$1 log_file=$2
  for _ in $(seq "$START_TIMEOUT_SECONDS"); do
    (: <"/dev/tcp/127.0.0.1/$port") 2>/dev/null && return
    sleep 1
  done
  echo "nothing listens on port $port after $START_TIMEOUT_SECONDS s" >&2
  cat "$log_file" >&2
  return 1
}

start_mysql() {
  local bin_directory=$1 data_directory=$2 port
  port=$(find_free_port)
  local mysqld=("$bin_directory/mysqld" --no-defaults --user=root --datadir="$data_directory/mysql")
  "${mysqld[@]}" --initialize-insecure
  "${mysqld[@]}" --bind-address=127.0.0.1 --port="$port" --mysqlx=OFF "${DISPOSABLE_MYSQL_OPTIONS[@]}" \
    --socket="$data_directory/mysql.sock" &>"$data_directory/mysql.log" &
  service_pids+=($!)
  wait_until_listening "$port" "$data_directory/mysql.log"
  export DATABASE_URL="mysql+pymysql://root@127.0.0.1:$port/hookline_ci"
}

stop_services() {
  local pid
  for pid in "${service_pids[@]}"; do
    kill "$pid" && wait "$pid" || echo "service $pid did not stop cleanly" >&2
  done
}
