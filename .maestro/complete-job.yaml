appId: com.wellhead.app
name: A new call becomes a completed job with a pump swap
---
- runFlow: subflows/launch.yaml
- evalScript: ${output.runId = String(Date.now()).slice(-6)}
- tapOn: 'New call'
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Name', VALUE: 'Tom Baker ${output.runId}' }
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Address', VALUE: '771 Old Stage Rd' }
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Problem', VALUE: 'No water' }
- tapOn: 'Book job'
- tapOn: 'Start job'

- scrollUntilVisible:
    element: 'Log equipment'
    centerElement: true
- tapOn: 'Log equipment'
- tapOn: 'Coming out'
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Serial number', VALUE: 'A${output.runId}' }
- tapOn: 'Save'
- assertVisible: '.*SN A${output.runId}.*'
- scrollUntilVisible:
    element: 'Log equipment'
    centerElement: true
- tapOn: 'Log equipment'
- tapOn: 'Going in'
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Serial number', VALUE: 'B${output.runId}' }
- tapOn: 'Save'
- assertVisible: '.*SN B${output.runId}.*'

- tapOn: 'Complete job'
- swipe:
    from:
      text: 'Signature pad'
    direction: LEFT
- tapOn: 'Mark as done'
- scrollUntilVisible:
    element: '(.*\W)?Done(\W.*)?'
    direction: UP
