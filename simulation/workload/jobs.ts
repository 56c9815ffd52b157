import { addDays } from '../../domain/calendar';

export function buildLine({ pickText, pickInteger, pickItem }) {
  return {
    desc: pickText('Part'),
    qty: pickItem([1, 2.5, 12]),
    unit: 'each',
    unitCents: pickInteger(100, 20_000),
    taxable: pickItem([true, false]),
  };
}

const pickJob = ({ pickId }) => ({ id: pickId('job') });

export const jobInputs = {
  createJob({ createId, pickRecord, pickText }) {
    const well = pickRecord('well');
    return { id: createId('job'), siteId: well.siteId, wellId: well.id, title: pickText('Job') };
  },
  updateJob: ({ pickId, pickText }) => ({ id: pickId('job'), description: pickText('No water') }),
  startJob: pickJob,
  completeJob: pickJob,
  cancelJob: pickJob,
  reopenJob: pickJob,
  addJobLine: context => ({
    id: context.createId('jobLine'),
    jobId: context.pickId('job'),
    ...buildLine(context),
  }),
  updateJobLine: ({ pickId, pickInteger }) => ({ id: pickId('jobLine'), qty: pickInteger(1, 50) }),
  deleteJobLine: ({ pickId }) => ({ id: pickId('jobLine') }),
  addJobNote: ({ createId, pickId, pickText }) => ({
    id: createId('jobNote'),
    jobId: pickId('job'),
    text: pickText('Note'),
  }),
  deleteJobNote: ({ pickId }) => ({ id: pickId('jobNote') }),
  createCrew: ({ createId, pickText }) => ({
    id: createId('crew'),
    name: pickText('Crew'),
    color: '#1583B0',
  }),
  archiveCrew: ({ pickId }) => ({ id: pickId('crew') }),
  setMemberCrew: ({ actor, pickId }) => ({ id: actor.memberId, crewId: pickId('crew') }),
  moveJob: ({ pickId, pickInteger, now }) => ({
    id: pickId('job'),
    crewId: pickId('crew'),
    date: addDays(now.slice(0, 10), pickInteger(0, 5)),
    order: pickInteger(1, 1000) / 4,
  }),
};
