# Starts signed in, as a member who has unlocked Grundfos.
appId: com.wellhead.app
---
- launchApp
- tapOn: 'Size a pump'
- tapOn:
    text: 'Flow'
    index: 1
- inputText: '10'
- tapOn:
    text: 'Pumping level'
    index: 1
- inputText: '135'
- tapOn:
    text: 'Pipe length'
    index: 1
- inputText: '300'
- hideKeyboard
- assertVisible: '.*267\.0.*'
- scrollUntilVisible:
    element: '.*10S10-15.*'
