/** The main public sources of the guidance. `docs/content.md` lists more, by topic. */
export const SOURCES = [
  {
    topic: 'plan',
    publisher: 'American Academy of Pediatrics',
    url: 'https://www.healthychildren.org/English/ages-stages/toddler/toilet-training/pages/Creating-a-Toilet-Training-Plan.aspx',
  },
  {
    topic: 'readiness',
    publisher: 'American Academy of Family Physicians',
    url: 'https://www.aafp.org/afp/2019/1015/p468.html',
  },
  {
    topic: 'duration',
    publisher: 'Canadian Paediatric Society',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2819951',
  },
  {
    topic: 'nights',
    publisher: 'NICE',
    url: 'https://www.nice.org.uk/guidance/CG111/chapter/recommendations',
  },
  {
    topic: 'constipation',
    publisher: 'ERIC',
    url: 'https://www.eric.org.uk/bowel-problems-faqs',
  },
  {
    topic: 'warningSigns',
    publisher: 'NHS Healthier Together',
    url: 'https://www.what0-18.nhs.uk/professionals/gp-primary-care-staff/safety-netting-documents-parents/abdominal-pain',
  },
] as const;
