appId: com.wellhead.app
name: A quote becomes an invoice and is paid
---
- runFlow: subflows/launch.yaml
- runFlow:
    file: subflows/open-tab.yaml
    env: { TAB: 'Money' }
- tapOn: 'New quote or invoice'
- tapOn: '.*New quote'
- tapOn: 'Customer: Choose'
- tapOn: 'Name, phone or address'
- inputText: 'Whitfield'
- tapOn: '.*Dana Whitfield.*'
- scrollUntilVisible:
    element: '.*Add item.*'
- tapOn: '.*Add item.*'
- tapOn: 'Type a custom line'
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Description', VALUE: 'Pressure switch' }
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Unit price', VALUE: '100' }
- tapOn: 'Save'
- tapOn: 'Save draft'

- tapOn: 'More actions'
- tapOn: '.*Convert to invoice'
- assertVisible: 'Convert this quote to an invoice\?'
- tapOn: 'Convert to invoice'
- assertVisible: '.*INV-\d+.*'

- tapOn: 'Record payment'
- tapOn: 'Review'
- tapOn: 'Confirm payment'
- assertVisible: '(.*\W)?Paid(\W.*)?'
- assertNotVisible: 'Record payment'
