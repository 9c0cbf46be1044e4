export interface Credit {
  title: string;
  description: string;
  url: string;
}

/** Keep in step with docs/credits.md, which has the details. */
export const CREDIT_SECTIONS: { title: string; credits: Credit[] }[] = [
  {
    title: 'Weather and places',
    credits: [
      {
        title: 'Weather data by Open-Meteo.com',
        description: 'Forecasts, under CC BY 4.0.',
        url: 'https://open-meteo.com/',
      },
      {
        title: 'GeoNames',
        description: 'City names and positions, under CC BY 4.0.',
        url: 'https://www.geonames.org/',
      },
    ],
  },
  {
    title: 'Currencies',
    credits: [
      {
        title: 'Unicode CLDR',
        description: 'Currency names, under the Unicode License.',
        url: 'https://cldr.unicode.org/',
      },
    ],
  },
  {
    title: 'AI features',
    credits: [
      {
        title: 'U²-Net (u2netp)',
        description:
          'Background removal, by Xuebin Qin and colleagues, under Apache 2.0. It was trained on the DUTS data set, whose terms we could not confirm.',
        url: 'https://github.com/xuebinqin/U-2-Net',
      },
      {
        title: 'Clothing dataset',
        description:
          'Photos that taught Pleat to recognize, cut out and enhance garments, collected by Alexey Grigorev and labelled by its contributors, under CC0.',
        url: 'https://github.com/alexeygrigorev/clothing-dataset',
      },
      {
        title: 'Polyvore-T',
        description:
          "Outfits by Polyvore's users that taught Pleat what goes together, published by Xin Wang and colleagues under the MIT license.",
        url: 'https://github.com/WangXin93/fashion_compatibility_mcn',
      },
      {
        title: 'pythermalcomfort',
        description:
          'How warm each kind of garment is, by Federico Tartarini, under the MIT license.',
        url: 'https://github.com/CenterForTheBuiltEnvironment/pythermalcomfort',
      },
      {
        title: 'MakeHuman',
        description: 'The bodies of the virtual models, under CC0.',
        url: 'https://github.com/makehumancommunity/makehuman',
      },
    ],
  },
  {
    title: 'Type and icons',
    credits: [
      {
        title: 'Plus Jakarta Sans',
        description: 'By Tokotype, under the SIL Open Font License 1.1.',
        url: 'https://github.com/tokotype/PlusJakartaSans',
      },
      {
        title: 'Material Design Icons',
        description: 'By Pictogrammers, under Apache 2.0.',
        url: 'https://pictogrammers.com/library/mdi/',
      },
    ],
  },
];
