appId: com.wellhead.app
name: 10 gpm from 120 ft needs 267 ft of head, which the Grundfos 10S10-15 delivers
---
- runFlow: subflows/launch.yaml
- tapOn: 'Size a pump'
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Flow', VALUE: '10' }
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Pumping level', VALUE: '120' }
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Rise to tank', VALUE: '15' }
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Pressure', VALUE: '50' }
- runFlow:
    file: subflows/fill-field.yaml
    env: { LABEL: 'Pipe length', VALUE: '300' }
- scrollUntilVisible:
    element: '.*267\.0 ft at 10 gpm.*'
- scrollUntilVisible:
    element: '.*10S10-15.*'
