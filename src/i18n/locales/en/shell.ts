export const shell = {
  menu: 'Menu',
  closeMenu: 'Close menu',
  unsentFiles_one: '{{count}} file not uploaded',
  unsentFiles_other: '{{count}} files not uploaded',
  roles: { operator: 'Operator', supervisor: 'Supervisor' },
  startupFailure: {
    title: 'Coldtrail cannot open its data',
    message:
      'Nothing has been deleted. Free some space on the phone and retry. If that does not help, show this screen to your administrator. Do not reinstall the app: that would delete readings that are not uploaded yet.',
  },
  crash: {
    title: 'This screen stopped working',
    message: 'Your loggers, readings and files are safe. Retry to carry on.',
  },
};
