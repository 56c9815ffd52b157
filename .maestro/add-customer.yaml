# Starts signed in, as a member who may edit customers.
appId: com.wellhead.app
---
- launchApp
- tapOn: 'Customers.*'
- tapOn: 'New customer'
- tapOn:
    text: 'Name'
    index: 1
- inputText: 'Maestro Customer'
- hideKeyboard
- tapOn:
    text: 'Address'
    index: 1
- inputText: '12 Test Well Rd'
- tapOn: 'Save'
- assertVisible: '.*House well.*'
