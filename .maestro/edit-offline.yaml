# Only Android has an airplane mode that Maestro can set. It does not cut `adb reverse`, so use an
# emulator and start the app with EXPO_PUBLIC_API_URL=http://10.0.2.2:4000.
appId: com.wellhead.app
name: An edit made offline is shown at once, and is sent on reconnecting
tags: [android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: subflows/launch.yaml
- evalScript: ${output.runId = String(Date.now()).slice(-6)}
- setAirplaneMode: enabled
- runFlow:
    file: subflows/open-tab.yaml
    env: { TAB: 'Customers' }
- tapOn: 'Name, phone, address or serial'
- inputText: 'Whitfield'
- tapOn: '.*Dana Whitfield.*'
- tapOn: 'More actions'
- tapOn: '.*Edit.*'
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Notes', VALUE: 'Gate code ${output.runId}' }
- tapOn: 'Save'
- assertVisible: '.*Gate code ${output.runId}.*'
- tapOn: '.*will send when connected.*'
- assertVisible: 'Waiting to send'

- setAirplaneMode: disabled
- extendedWaitUntil:
    visible: 'Everything is sent'
    timeout: 60000
