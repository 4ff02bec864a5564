# Every service shares the host's network: WebRTC and the relay have to see its real addresses.
name: homecam

x-service: &service
  network_mode: host
  restart: unless-stopped
  init: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']

services:
  server:
    <<: *service
    build: .
    env_file: .env
    volumes: ['server:/data']
    stop_grace_period: 15s

  caddy:
    <<: *service
    profiles: [https]
    image: caddy:2
    cap_add: [NET_BIND_SERVICE]
    environment:
      HOMECAM_PUBLIC_ADDRESS: ${HOMECAM_PUBLIC_ADDRESS:-localhost}
      HOMECAM_PORT: ${HOMECAM_PORT:-8470}
    volumes: ['./deploy/Caddyfile:/etc/caddy/Caddyfile:ro', 'caddy:/data']

  camera:
    <<: *service
    profiles: [camera]
    build: .
    command: [camera]
    # Named one by one, which keeps the server's secrets from it.
    environment:
      HOMECAM_SERVER: ${HOMECAM_SERVER:-http://127.0.0.1:${HOMECAM_PORT:-8470}}
      HOMECAM_SOURCE: ${HOMECAM_SOURCE:-}
      HOMECAM_SUBSTREAM: ${HOMECAM_SUBSTREAM:-}
      HOMECAM_TYPE: ${HOMECAM_TYPE:-}
      HOMECAM_PAIR: ${HOMECAM_PAIR:-}
      HOMECAM_CARD_SIZE: ${HOMECAM_CARD_SIZE:-}
      HOMECAM_CONFIRM_CARD_SIZE: ${HOMECAM_CONFIRM_CARD_SIZE:-}
    volumes: ['camera:/data']
    stop_grace_period: 15s
    healthcheck: { disable: true }

volumes:
  server:
  caddy:
  camera:
