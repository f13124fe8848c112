import type {ArticleSource} from '../../../../models/article';

export const SOURCES = {
  bent2020: {
    citation:
      'Bent and others (2020). Investigating sources of inaccuracy in wearable optical heart rate sensors.',
    url: 'https://doi.org/10.1038/s41746-020-0226-6',
  },
  borresen2008: {
    citation:
      'Borresen and Lambert (2008). Quantifying training load: a comparison of subjective and objective methods.',
    url: 'https://doi.org/10.1123/ijspp.3.1.16',
  },
  brouwer2018: {
    citation:
      'Brouwer and others (2018). Improving real-life estimates of emotion based on heart rate.',
    url: 'https://doi.org/10.3389/fnhum.2018.00284',
  },
  buchheit2014: {
    citation:
      'Buchheit (2014). Monitoring training status with HR measures: do all roads lead to Rome?',
    url: 'https://doi.org/10.3389/fphys.2014.00073',
  },
  buysse2014: {
    citation: 'Buysse (2014). Sleep health: can we define it? Does it matter?',
    url: 'https://doi.org/10.5665/sleep.3298',
  },
  chinoy2021: {
    citation:
      'Chinoy and others (2021). Performance of seven consumer sleep-tracking devices compared with polysomnography.',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8120339',
  },
  gilgenAmmann2020: {
    citation:
      'Gilgen-Ammann and others (2020). Accuracy of distance recordings in eight positioning-enabled sport watches.',
    url: 'https://doi.org/10.2196/17118',
  },
  impellizzeri2020: {
    citation:
      'Impellizzeri and others (2020). What role do chronic workloads play in the acute to chronic workload ratio?',
    url: 'https://doi.org/10.1007/s40279-020-01378-6',
  },
  kitamura2016: {
    citation:
      'Kitamura and others (2016). Estimating individual optimal sleep duration and potential sleep debt.',
    url: 'https://doi.org/10.1038/srep35812',
  },
  nuuttila2022: {
    citation:
      'Nuuttila and others (2022). Individualized endurance training based on recovery and training status in recreational runners.',
    url: 'https://doi.org/10.1249/MSS.0000000000002968',
  },
  plews2013: {
    citation:
      'Plews and others (2013). Training adaptation and heart rate variability in elite endurance athletes.',
    url: 'https://doi.org/10.1007/s40279-013-0071-8',
  },
  scarf2007: {
    citation:
      'Scarf (2007). Route choice in mountain navigation, Naismith’s rule, and the equivalence of distance and climb.',
    url: 'https://doi.org/10.1080/02640410600874906',
  },
  shimbo2020: {
    citation:
      'Shimbo and others (2020). Self-measured blood pressure monitoring at home: a joint policy statement.',
    url: 'https://doi.org/10.1161/cir.0000000000000803',
  },
  swain1997: {
    citation:
      'Swain and Leutholtz (1997). Heart rate reserve is equivalent to %VO2 reserve, not to %VO2max.',
    url: 'https://doi.org/10.1097/00005768-199703000-00018',
  },
  vesterinen2016: {
    citation:
      'Vesterinen and others (2016). Individual endurance training prescription with heart rate variability.',
    url: 'https://doi.org/10.1249/MSS.0000000000000910',
  },
  windred2024: {
    citation:
      'Windred and others (2024). Sleep regularity is a stronger predictor of mortality risk than sleep duration.',
    url: 'https://doi.org/10.1093/sleep/zsad253',
  },
} satisfies Record<string, ArticleSource>;
