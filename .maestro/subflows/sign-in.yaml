# Signs in as the demo company's owner, from the sign-in screen.
appId: com.wellhead.app
---
- runFlow:
    file: fill-field.yaml
    env: { LABEL: 'Email', VALUE: 'ray@ridgeline.example' }
- runFlow:
    file: fill-field.yaml
    env: { LABEL: 'Password', VALUE: 'ridgeline-demo' }
- tapOn: 'Sign in'
- assertVisible: '6-digit code'
- runScript:
    file: ../scripts/read-code.js
    env: { RECIPIENT: '+15125550101' }
- runFlow:
    file: fill-field.yaml
    env: { LABEL: '6-digit code', VALUE: '${output.code}' }
- tapOn: 'Verify'
- extendedWaitUntil:
    visible: 'New call'
    timeout: 60000
