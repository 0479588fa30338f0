import { checkDatabase } from '../../../commands/inspect.js';
import { Refused } from '../client.js';
import { MINUTE } from '../measures.js';
import { openPlant } from '../openPlant.js';
import { FIELD_MOVES } from './fieldMoves.js';
import { Ground } from './ground.js';
import { checkInvariants } from './invariants.js';
import { CREWS, layOut, timeOfDay } from './layout.js';
import { PERMIT_MOVES } from './permitMoves.js';
import { Phone } from './phone.js';
import { PLANT_MOVES } from './plantMoves.js';

const MOVES = { ...FIELD_MOVES, ...PERMIT_MOVES, ...PLANT_MOVES };

/** Every time in a day is a multiple of this, so that none falls within the two minutes that a clock may be out. */
const STEP = 3 * MINUTE;

class NothingToPick extends Error {}

/** Makes a move's choices from its random numbers. */
function pickerOf(numbers) {
  const left = [...numbers];
  return (options) => {
    if (options.length === 0) throw new NothingToPick();
    return options[left.shift() % options.length];
  };
}

class Day {
  story = [];
  screens = {};
  rollCall = [];
  acknowledged = [];
  toLift = [];

  constructor(plant, records, reached) {
    Object.assign(this, { plant, reached, ground: new Ground(plant.now), ...records });
    this.phones = Object.values(CREWS).flatMap(([lead, ...hands]) => [
      new Phone(this, `${lead}'s phone`, [lead]),
      new Phone(this, `${hands[0]}'s phone`, [hands[0]]),
      new Phone(this, `the tablet of ${lead}'s crew`, [lead, ...hands]),
    ]);
  }

  tell(line) {
    this.story.push(`${timeOfDay(this.plant.now())} ${line}`);
  }

  reach(name) {
    this.reached.add(name);
  }

  reachWhere(cases) {
    for (const name in cases) if (cases[name]) this.reach(name);
  }

  /** Polls as the app does, so a change that is never announced stays off the screens. */
  async #poll() {
    for (const [name, person] of Object.entries(this.people)) {
      const screen = (this.screens[name] ??= { rows: new Map() });
      const { cursor, locations, inbox } = await person.get(
        '/board',
        screen.cursor && { since: screen.cursor },
      );
      for (const row of locations) screen.rows.set(row.id, row);
      Object.assign(screen, { cursor }, inbox && { inbox });
    }
    this.rollCall = (await this.people.safety.get('/muster')).people;
  }

  async #check() {
    await this.#poll();
    await checkInvariants(this);
    for (const { job, version } of this.ground.stays) {
      for (const part of ['type', 'place', 'crew'])
        if (version[part] !== job.latest[part]) this.reach(`somebody inside after a change of ${part}`);
    }
  }

  async step({ move, numbers }) {
    try {
      await MOVES[move](this, pickerOf(numbers));
    } catch (error) {
      if (error instanceof NothingToPick) return;
      if (error instanceof Refused && error.status < 500) this.tell(`  refused: ${error.code}`);
      else throw error;
    }
    await this.#check();
    await this.plant.wait(STEP);
  }
}

/** Plays steps, each { move, numbers }, in a plant of their own. It adds the cases that it meets to `reached`. */
export async function playDay(steps, reached) {
  let close;
  const plant = await openPlant({ after: (closePlant) => (close = closePlant) });
  const day = new Day(plant, await layOut(plant), reached);
  try {
    for (const step of steps) await day.step(step);
    await plant.core.read(null, ({ db }) => checkDatabase(db));
  } catch (cause) {
    throw new Error([...day.story, cause.message].join('\n'), { cause });
  } finally {
    await close();
  }
}
