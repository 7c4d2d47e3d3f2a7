import { MAX_SHIFT_MINUTES } from '../limits';
import { isBreak, isBreakInside, isConfirmedOff, isTimed } from '../shifts';
import { getWallClockMinutes, toInterval } from '../times';
import { createFinding, type Finding, type PersonalSchedule } from './finding';

export function findMissingTimes({ shifts }: PersonalSchedule): Finding[] {
  return shifts
    .filter((shift) => shift.kind !== 'off' && !isTimed(shift))
    .map((shift) => createFinding('missingTimes', shift));
}

export function findOverlongShifts({ shifts }: PersonalSchedule): Finding[] {
  return shifts
    .filter(isTimed)
    .filter((shift) => getWallClockMinutes(shift) > MAX_SHIFT_MINUTES)
    .map((shift) => createFinding('tooLong', shift, { amount: getWallClockMinutes(shift) }));
}

export function findOverlaps({ workShifts }: PersonalSchedule): Finding[] {
  const findings: Finding[] = [];
  workShifts.forEach((earlier, index) => {
    const earlierEnd = toInterval(earlier).end;
    for (const later of workShifts.slice(index + 1)) {
      if (toInterval(later).start >= earlierEnd) break;
      const areBothConfirmed = earlier.status === 'confirmed' && later.status === 'confirmed';
      findings.push(
        createFinding(areBothConfirmed ? 'overlap' : 'pendingOverlap', later, { related: [earlier] }),
      );
    }
  });
  return findings;
}

export function findWorkOnDaysOff({ shifts, workShifts }: PersonalSchedule): Finding[] {
  return shifts
    .filter(isConfirmedOff)
    .flatMap((dayOff) =>
      workShifts
        .filter((work) => work.date === dayOff.date)
        .map((work) => createFinding('workOnDayOff', work, { related: [dayOff] })),
    );
}

export function findBreaksOutsideWork({ shifts, workShifts }: PersonalSchedule): Finding[] {
  return shifts
    .filter(isBreak)
    .filter((shift) => !workShifts.some((work) => work.date === shift.date && isBreakInside(shift, work)))
    .map((shift) => createFinding('breakOutsideWork', shift));
}
