export const settings = {
  /** The BCP 47 tag that formats dates. */
  locale: 'en-GB',
  picker: { date: 'Date, {{value}}', time: 'Time, {{value}}' },
  firstLaunch: {
    tagline: 'Hong Kong Transit Guide',
    title: 'Getting the timetable',
    message: 'Once it’s on your phone, routes, stops and journey planning work offline.',
    failedTitle: 'Couldn’t get the timetable',
  },
  update: {
    progress: 'Timetable download',
    checking: 'Connecting…',
    downloading: 'Downloading… {{percent}}%',
    installing: 'Almost ready…',
    current: 'Your timetable is up to date.',
    updated: 'The new timetable is ready.',
    oldTimetableKept: '{{failure}} Your current timetable still works.',
    failure: {
      connection: 'DimGo can’t be reached. Check your connection and try again.',
      storage: 'There isn’t enough space. Free some storage and try again.',
      corrupt: 'The download was damaged. Please try again.',
      newerFormat: 'The latest timetable needs a newer DimGo. Please update the app.',
    },
  },
  language: { title: 'Language', system: 'Auto', en: 'English', zh: '繁體中文' },
  theme: { title: 'Appearance', system: 'Auto', light: 'Light', dark: 'Dark' },
  timetable: {
    title: 'Timetable',
    feedDate: 'Published {{date}}',
    checkedAt: 'Last checked {{date}}',
    updateNow: 'Update now',
  },
  about: 'About',
  version: 'Version {{version}}',
  clearData: {
    title: 'Clear my data',
    summary: 'Frequent routes, saved places, history and settings',
    question: 'Clear your data?',
    message:
      'This removes your Frequent routes, saved places, history and settings from this phone, and can’t be undone. The timetable and the reviews you’ve posted stay.',
    confirm: 'Clear data',
    done: 'Your data has been cleared.',
  },
  credits: {
    title: 'Credits',
    summary: 'The open data behind DimGo',
    introduction:
      'DimGo is built on open data. It is independent, and none of these organisations endorses it.',
    transport: 'Timetables and arrivals',
    places: 'Map and places',
    app: 'In the app',
    sources: {
      dataGovHk: { name: 'DATA.GOV.HK', use: 'The Government’s open data, and public holidays' },
      transportDepartment: {
        name: 'Transport Department',
        use: 'Routes, stops, timetables, fares and minibus arrivals',
      },
      mtr: {
        name: 'MTR Corporation',
        use: 'MTR, Light Rail and MTR Bus stops, fares and arrivals',
      },
      kmb: { name: 'KMB and Long Win Bus', use: 'Stops and arrivals' },
      citybus: { name: 'Citybus', use: 'Stops and arrivals' },
      nlb: { name: 'New Lantao Bus', use: 'Stops and arrivals' },
      openStreetMap: {
        name: '© OpenStreetMap contributors',
        use: 'Map, streets and places · Open Database Licence',
      },
      protomaps: { name: 'Protomaps', use: 'Map tiles' },
      naturalEarth: { name: 'Natural Earth', use: 'World outline · public domain' },
      landsDepartment: { name: 'Lands Department', use: 'Places, addresses and station exits' },
      foodDepartment: {
        name: 'Food and Environmental Hygiene Department',
        use: 'Licensed restaurants',
      },
      geoNames: { name: 'GeoNames', use: 'World cities · CC BY 4.0' },
      wikidata: { name: 'Wikidata', use: 'World landmarks · CC0' },
      audiala: { name: 'Data by Audiala — audiala.com', use: 'Chinese landmark names · CC BY 4.0' },
      wikimediaCommons: {
        name: 'Wikimedia Commons',
        use: 'Photos. Each one shows its author and licence',
      },
      mapLibre: { name: 'MapLibre', use: 'Map drawing · BSD licence' },
      inter: { name: 'Inter', use: 'Typeface · SIL Open Font Licence' },
      ionicons: { name: 'Ionicons', use: 'Icons · MIT licence' },
    },
  },
  privacy: {
    title: 'Privacy',
    summary: 'No account, no ads, no tracking',
    topics: {
      device: {
        title: 'What stays on your phone',
        text: 'Your Frequent routes, saved places, history and settings. Route search, nearby stops and journey planning all run on your phone.',
      },
      server: {
        title: 'What our server receives',
        text: 'The stops and routes whose arrivals you look at, the place names you search for, and the position to search or walk from, which can be your own. It uses them to answer, and logs neither positions nor search words.',
      },
      location: {
        title: 'Your location',
        text: 'It is used while DimGo is open, and in the background only while a get-off reminder is on. The reminder sends it nowhere.',
      },
      speech: {
        title: 'Voice input',
        text: 'Your phone’s speech service turns your voice into text, and may send it to Apple or Google to do so. DimGo keeps no recording.',
      },
      reviews: {
        title: 'Ratings and comments',
        text: 'They are public. A random key made on this phone lets you change or delete yours, and says nothing about who you are.',
      },
      photos: {
        title: 'Photos and street view',
        text: 'They load from the sites that publish them, such as Wikimedia Commons, which see your internet address.',
      },
    },
  },
};
