name: Bug report
description: Something in Sidepass does not work as it should
labels: [bug]
body:
  - type: textarea
    id: what-happened
    attributes:
      label: What happened, and what did you expect?
      description: Include the message on each device. 也可以用中文填寫。
    validations:
      required: true
  - type: textarea
    id: steps
    attributes:
      label: Steps
      description: How you paired, and the file's type and size. Do not attach a private file or a live invite link.
    validations:
      required: true
  - type: textarea
    id: devices
    attributes:
      label: Both devices
      description: The model, the system version and the app version (設定 › 版本) of the sender and of the recipient.
    validations:
      required: true
  - type: dropdown
    id: network
    attributes:
      label: Network
      multiple: true
      options:
        - Home Wi-Fi
        - Office or campus Wi-Fi
        - Guest or public Wi-Fi
        - A phone's hotspot
        - A VPN is on
