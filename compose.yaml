# MYSQL_PASSWORD=... docker compose up -d
services:
  mysql:
    image: mysql:8.4
    restart: unless-stopped
    command: --innodb-buffer-pool-size=1G
    environment:
      MYSQL_DATABASE: fodder
      MYSQL_USER: fodder
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?Set MYSQL_PASSWORD}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    ports:
      - '127.0.0.1:3306:3306'
    volumes:
      - fodder-mysql:/var/lib/mysql
    healthcheck:
      test: mysqladmin ping --host 127.0.0.1
      interval: 10s
      retries: 12

volumes:
  fodder-mysql:
