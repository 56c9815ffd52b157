appId: com.wellhead.app
name: A shift outlives a restart, and ends at the clock-out
---
- runFlow: subflows/launch.yaml
- setLocation:
    latitude: 30.19021
    longitude: -98.08669
- tapOn: 'Clock in'
- assertVisible: '.*On the clock since.*'
- runFlow: subflows/launch.yaml
- tapOn: 'Clock out'
- assertVisible: '.*Off the clock.*'
