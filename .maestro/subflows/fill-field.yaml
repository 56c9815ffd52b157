# Types VALUE into the field named LABEL. A field and the label above it have the same text.
appId: com.wellhead.app
---
- scrollUntilVisible:
    element: ${LABEL}
    centerElement: true
- tapOn:
    text: ${LABEL}
    index: -1
- eraseText
- inputText: ${VALUE}
# Tapping the label closes the keyboard. hideKeyboard is unreliable on iOS.
- tapOn:
    text: ${LABEL}
    index: 0
