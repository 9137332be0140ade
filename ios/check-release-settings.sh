#!/bin/sh
# An Xcode build phase. The values come from ../.env, through Config.xcconfig.

[ "$CONFIGURATION" = Release ] || exit 0

refuse() {
  echo "error: $1" >&2
  exit 1
}

case "$API_URL" in
  https://?*) ;;
  *) refuse "A release needs an https:// API_URL in .env." ;;
esac

# With any other scheme, Google's library crashes the app at sign-in.
scheme="com.googleusercontent.apps.${GOOGLE_IOS_CLIENT_ID%%.*}"
if [ -n "$GOOGLE_IOS_CLIENT_ID" ] && [ "$GOOGLE_IOS_URL_SCHEME" != "$scheme" ]; then
  refuse "GOOGLE_IOS_URL_SCHEME in .env must be $scheme."
fi
