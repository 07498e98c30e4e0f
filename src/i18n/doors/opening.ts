import { defineStrings } from '../define';

/** A resident's doors, auto open and history. */
export const opening = defineStrings(
  {
    title: 'Door',
    tab: 'Door',
    yours: 'Your doors',
    visitors: 'Visitors',
    open: 'Open',
    openNamed: 'Open {{door}}',
    opened: '{{door}} is open',
    withBeacon: 'Works with auto open',
    byTapOnly: 'Opens with a tap',
    justOpened: 'Opened just now',
    lastOpened: 'Opened: {{moment}}',
    contactService: 'Contact service',
    callOffice: 'Call the office on {{phone}}',
    none: {
      title: 'No doors yet',
      body: 'Doors show here once the office has connected them.',
    },
    methods: { manual: 'By tap', auto: 'Auto open', pass: 'Visitor pass', guard: 'For a caller' },
    results: { opened: 'Opened', denied: 'Refused', offline: 'Offline' },
    states: {
      online: 'Online',
      offline: 'Offline',
      unknown: 'No answer yet',
      outOfUse: 'Out of use',
    },
    auto: {
      name: 'Auto open',
      on: 'Auto open is on',
      off: 'Auto open is off',
      listening: 'No door is near',
      near: '{{door}} is near',
      paused: 'Paused while offline',
      offer: 'Switch it on, and doors open as you walk up. Your position is never read.',
      privacy: 'Your phone listens for the door. It never reads your position.',
      notInBrowser:
        'A browser cannot sense doors. Tap Open here, or use the phone app for auto open.',
      openSettings: 'Open settings',
      inBackground: {
        steadily:
          'It goes on with the screen off. It stops if you swipe Tongyuan away or a battery saver closes it, until you open the app again.',
        sparsely:
          'It is reliable while Tongyuan is on screen. Otherwise iOS listens only now and then, so the door may open late or not at all.',
        never: 'It works only while Tongyuan is on screen.',
      },
      obstacles: {
        bluetoothDenied:
          'Tongyuan may not use Bluetooth. Allow Bluetooth or nearby devices in settings, then switch this on.',
        bluetoothOff: 'Bluetooth was off. Turn it on, then switch this on.',
        locationDenied:
          'Android needs the precise location permission to sense doors, though no position is read. Allow it, then switch this on.',
        locationOff:
          'Android senses doors only while Location is on. Turn it on, then switch this on.',
        unsupported: 'This phone has no Bluetooth that can sense doors. Tap Open instead.',
        scanFailed: 'Bluetooth stopped listening. Switch this on again.',
      },
    },
    history: {
      title: 'Door history',
      privacy:
        'Kept for 90 days. The office sees openings without names. If it looks up one of yours, that shows here with the reason.',
      revealed: 'The office looked up who this was ({{moment}}): {{reason}}',
      emptyTitle: 'No openings yet',
      emptyBody: 'Doors that you or your visitors open show here.',
    },
  },
  {
    title: '门禁',
    tab: '开门',
    yours: '我的门禁',
    visitors: '访客',
    open: '开门',
    openNamed: '开门：{{door}}',
    opened: '{{door}}已打开',
    withBeacon: '支持自动开门',
    byTapOnly: '点按开门',
    justOpened: '刚刚已开门',
    lastOpened: '{{moment}} 开过门',
    contactService: '联系客服',
    callOffice: '拨打物业电话 {{phone}}',
    none: { title: '还没有门禁', body: '物业接入门禁后，会显示在这里。' },
    methods: { manual: '点按开门', auto: '自动开门', pass: '访客通行证', guard: '门岗代开' },
    results: { opened: '已开门', denied: '已拒绝', offline: '门禁离线' },
    states: { online: '在线', offline: '离线', unknown: '暂无响应', outOfUse: '已停用' },
    auto: {
      name: '自动开门',
      on: '自动开门已开启',
      off: '自动开门已关闭',
      listening: '附近没有门禁',
      near: '{{door}}就在附近',
      paused: '离线期间暂停',
      offer: '开启后，走到门口就会自动开门，不会读取你的位置。',
      privacy: '手机正在感应门禁，不会读取你的位置。',
      notInBrowser: '浏览器无法感应门禁。请点按“开门”，或在手机应用中使用自动开门。',
      openSettings: '前往设置',
      inBackground: {
        steadily: '熄屏后照常工作。如果划掉同院，或它被省电功能关闭，需要重新打开应用。',
        sparsely: '同院在屏幕上时最可靠。退到后台或锁屏后，iOS 只会偶尔感应，门可能开得晚或不开。',
        never: '仅在同院显示在屏幕上时有效。',
      },
      obstacles: {
        bluetoothDenied: '同院没有蓝牙权限。请在设置中允许“蓝牙”或“附近的设备”，再重新开启。',
        bluetoothOff: '蓝牙未打开。请打开蓝牙，再重新开启。',
        locationDenied: '安卓需要“精确位置”权限才能感应门禁，同院不会读取位置。请允许后重新开启。',
        locationOff: '安卓只在定位服务打开时才能感应门禁。请打开后重新开启。',
        unsupported: '这部手机的蓝牙无法感应门禁，请点按“开门”。',
        scanFailed: '蓝牙感应中断了，请重新开启。',
      },
    },
    history: {
      title: '我的开门记录',
      privacy:
        '记录保留 90 天。物业看到的记录不含姓名；如果查询了你的某条记录，这里会显示查询原因。',
      revealed: '物业查询了这条记录的开门人（{{moment}}）：{{reason}}',
      emptyTitle: '还没有开门记录',
      emptyBody: '你或你的访客开门后，会显示在这里。',
    },
  },
);
