import type { Draft } from '../draft';
import { insertEmployeeRow, updateEmployeeRow } from '../edits/employeeRows';
import { normalizeName } from '../names';
import type { Employee } from '../types';
import type { IncomingEmployee, IncomingSchedule } from './incomingSchedule';
import { matchEmployees } from './matchEmployees';

export interface ImportedPeople {
  /** The saved employee for each incoming id. */
  employeesByIncomingId: Map<string, Employee>;
  addedEmployees: Employee[];
  /** Archived here, and active in the file. */
  archivedEmployees: Employee[];
  ambiguousNames: string[];
}

/** A sender's rename is taken over, unless the user has given that person a name of their own. */
function getUpdatedName(draft: Draft, incoming: IncomingEmployee, saved: Employee): string {
  const link = draft.findRow('employeeLinks', incoming.id);
  return link?.employeeId === saved.id && link.name === saved.name ? incoming.name : saved.name;
}

/** Adds the people who are new and links every sender's id. `teamId` is null for a spreadsheet. */
export function importEmployees(
  draft: Draft,
  schedule: IncomingSchedule,
  { teamId, restoresArchived }: { teamId: string | null; restoresArchived: boolean },
): ImportedPeople {
  const { savedEmployees, ambiguousNames } = matchEmployees(draft, schedule);
  const people: ImportedPeople = {
    employeesByIncomingId: new Map(),
    addedEmployees: [],
    archivedEmployees: [],
    ambiguousNames,
  };

  const addEmployee = (incoming: IncomingEmployee): Employee => {
    const employee = insertEmployeeRow(draft, { ...incoming, id: teamId === null ? undefined : incoming.id });
    people.addedEmployees.push(employee);
    return employee;
  };
  const updateEmployee = (incoming: IncomingEmployee, saved: Employee): Employee => {
    const isRestorable = saved.archived && !incoming.archived;
    if (isRestorable) people.archivedEmployees.push(saved);
    return updateEmployeeRow(draft, saved.id, {
      name: teamId === null ? saved.name : getUpdatedName(draft, incoming, saved),
      archived: isRestorable ? !restoresArchived : saved.archived,
    });
  };

  for (const incoming of schedule.employees) {
    const saved = savedEmployees.get(incoming.id);
    const employee = saved ? updateEmployee(incoming, saved) : addEmployee(incoming);
    people.employeesByIncomingId.set(incoming.id, employee);
    if (teamId === null) continue;
    draft.putRow('employeeLinks', {
      id: incoming.id,
      teamId,
      employeeId: employee.id,
      name: normalizeName(incoming.name),
    });
  }
  return people;
}
