export const reminder = {
  start: 'Remind me to get off',
  turnOff: 'Turn off reminder',
  cancel: 'Cancel get-off reminder',
  pickStop: 'Where do you get off?',
  pickStart: 'Which stop are you at?',
  explanation: 'We’ll alert you one stop before, even with the screen locked.',
  startingFrom: 'From {{stop}}',
  changeStart: 'Change',
  stopChoice: '{{stop}}, about {{duration}}',
  notificationsDenied: 'Allow notifications to get a reminder.',
  failed: 'Couldn’t set the reminder. Try again.',
  banner: {
    title: 'Get off at {{stop}}',
    nextStop: 'Next stop: {{stop}}',
    remaining: {
      position_one: '{{count}} stop to go',
      position_other: '{{count}} stops to go',
      time_one: 'About {{count}} stop · going by time',
      time_other: 'About {{count}} stops · going by time',
    },
    getReady: {
      position: 'Get ready to get off',
      time: 'Going by time, so check the stop name',
    },
  },
  notification: {
    channel: 'Get-off reminder',
    position: { title: 'Next stop: {{stop}}', body: 'Get ready to get off.' },
    time: {
      title: '{{stop}} should be next',
      body: 'There’s no position here, so this is going by time. Check the stop name.',
    },
    tracking: { title: 'Get off at {{stop}}', body: 'DimGo will alert you one stop before.' },
  },
};
