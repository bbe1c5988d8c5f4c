import libraries from './libraries.json';

export interface LicensedWork {
  name: string;
  /** An SPDX identifier, or several joined by AND. */
  license: string;
  /** Empty when the package has no copyright notice. */
  copyright: string;
}

const ASSETS: LicensedWork[] = [
  {
    name: 'BIZ UDPGothic',
    license: 'OFL-1.1',
    copyright: 'Copyright 2022 The BIZ UDGothic Project Authors',
  },
  { name: 'Feather Icons', license: 'MIT', copyright: 'Copyright (c) Cole Bemis' },
  {
    // The server renders previews with it.
    name: 'FluidR3Mono SoundFont',
    license: 'MIT',
    copyright: [
      'Copyright (c) 2000-2002, 2008 Frank Wen',
      'Copyright (c) 2014-2016 Michael Cowgill (mono version)',
      'Copyright (c) 2002 Ethan Winer (temple blocks)',
      'Copyright (c) 2016 Michael Schorsch (drumline percussion)',
    ].join('\n'),
  },
];

/** `npm run check:phones -- bundles --update` rewrites libraries.json. */
export const LICENSED_WORKS: LicensedWork[] = [...ASSETS, ...libraries];
