interface CreditGroup {
  title: string;
  footer?: string;
  credits: { name: string; detail: string; url: string }[];
}

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    title: 'Data',
    footer:
      'The data is modified. Rimeline combines the weather into 3-hour steps, calculates the road’s temperature and state from it, and shortens the list of places. The providers do not endorse the result.',
    credits: [
      {
        name: 'Weather data by Open-Meteo.com',
        detail: 'CC BY 4.0',
        url: 'https://open-meteo.com/',
      },
      {
        name: 'Elevation from Copernicus DEM',
        detail:
          '© DLR e.V. 2010–2014 and © Airbus Defence and Space GmbH 2014–2018, provided under Copernicus by the European Union and ESA',
        url: 'https://doi.org/10.5270/ESA-c5d3d65',
      },
      { name: 'Place names from GeoNames', detail: 'CC BY 4.0', url: 'https://www.geonames.org/' },
      {
        name: 'CC BY 4.0 licence',
        detail: 'Creative Commons Attribution 4.0 International',
        url: 'https://creativecommons.org/licenses/by/4.0/',
      },
    ],
  },
  {
    title: 'Map',
    credits: [
      {
        name: '© Mapbox',
        detail: 'Map tiles and software',
        url: 'https://www.mapbox.com/about/maps/',
      },
      {
        name: '© OpenStreetMap contributors',
        detail: 'Open Database License',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
  },
  {
    title: 'Design',
    credits: [
      {
        name: 'National Park typeface',
        detail: 'SIL Open Font License 1.1',
        url: 'https://fonts.google.com/specimen/National+Park/license',
      },
      {
        name: 'Material Symbols',
        detail: 'Apache License 2.0',
        url: 'https://github.com/google/material-design-icons',
      },
      {
        name: 'Wheely Weather',
        detail: 'The model for Rimeline’s style',
        url: 'https://github.com/noahzm/wheely-weather',
      },
    ],
  },
  {
    title: 'Open-source software',
    credits: [
      {
        name: 'React and React Native',
        detail: 'MIT License',
        url: 'https://github.com/react/react-native',
      },
      { name: 'Expo', detail: 'MIT License', url: 'https://github.com/expo/expo' },
      {
        name: 'Reanimated, Gesture Handler, Screens and SVG',
        detail: 'MIT License',
        url: 'https://github.com/software-mansion',
      },
      {
        name: 'Mapbox Maps for React Native',
        detail: 'MIT License',
        url: 'https://github.com/rnmapbox/maps',
      },
      { name: 'TanStack Query', detail: 'MIT License', url: 'https://github.com/TanStack/query' },
      {
        name: 'React Hook Form',
        detail: 'MIT License',
        url: 'https://github.com/react-hook-form/react-hook-form',
      },
      { name: 'Zod', detail: 'MIT License', url: 'https://github.com/colinhacks/zod' },
      { name: 'Axios', detail: 'MIT License', url: 'https://github.com/axios/axios' },
      { name: 'date-fns', detail: 'MIT License', url: 'https://github.com/date-fns/date-fns' },
      { name: 'D3', detail: 'ISC License', url: 'https://github.com/d3/d3' },
      {
        name: 'SunCalc',
        detail: 'BSD 2-Clause License',
        url: 'https://github.com/mourner/suncalc',
      },
    ],
  },
];
