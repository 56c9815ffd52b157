appId: com.wellhead.app
name: A member signs in with a texted code, and stays signed in after a restart
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: 'Create an account'
    timeout: 180000
- runFlow: subflows/sign-in.yaml
- launchApp
- extendedWaitUntil:
    visible: 'New call'
    timeout: 60000
