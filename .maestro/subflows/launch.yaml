# Opens Today as the demo company's owner. It keeps a session, because the server limits sign-in codes.
appId: com.wellhead.app
---
- launchApp
# A debug build first waits for Metro.
- extendedWaitUntil:
    visible: 'New call|Create an account'
    timeout: 180000
- runFlow:
    when:
      visible: 'Create an account'
    file: sign-in.yaml
