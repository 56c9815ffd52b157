# Opens the tab named TAB. iOS appends its position, as in "Money, tab, 4 of 5".
appId: com.wellhead.app
---
- tapOn:
    text: ${TAB}(, tab.*)?
    index: -1
