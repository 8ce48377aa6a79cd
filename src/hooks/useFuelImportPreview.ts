import { useMemo, useState } from 'react';
import { type Conventions, resolveConventions } from '@/lib/fuelCsv/conventions';
import {
  type Destination,
  type ImportPlan,
  planImport,
  proposeDestinations,
  type StoredVehicle,
} from '@/lib/fuelCsv/importPlan';
import { parseVehicleLogs, type VehicleLog } from '@/lib/fuelCsv/vehicleLogs';
import type { FuelLogFile } from '@/services/fuelLogImporter';

export interface LogPreview {
  log: VehicleLog;
  destination: Destination;
  /** Null for a log that the rider leaves out. */
  plan: ImportPlan | null;
}

interface FuelImportPreview {
  answers: Partial<Conventions>;
  /** One for each vehicle in the file; empty while a question is open, and after an `error`. */
  logPreviews: LogPreview[];
  error?: unknown;
  setAnswer(answer: Partial<Conventions>): void;
  setDestination(logIndex: number, destination: Destination): void;
}

/** Holds the rider's choices for a fuel log, and derives what importing it would do. */
export function useFuelImportPreview(
  { table, questions, today }: FuelLogFile,
  storedVehicles: readonly StoredVehicle[],
): FuelImportPreview {
  const [answers, setAnswers] = useState<Partial<Conventions>>({});
  const [chosenDestinations, setChosenDestinations] = useState<Record<number, Destination>>({});

  const { logs, error } = useMemo(() => {
    const conventions = resolveConventions(questions, answers);
    try {
      return { logs: conventions ? parseVehicleLogs(table, conventions, today) : [] };
    } catch (parseError) {
      return { logs: [], error: parseError };
    }
  }, [table, questions, today, answers]);

  const logPreviews = useMemo(() => {
    const destinations = proposeDestinations(logs, storedVehicles).map(
      (proposal, index) => chosenDestinations[index] ?? proposal,
    );
    const plans = planImport(logs, destinations, storedVehicles);
    return logs.map((log, index) => ({
      log,
      destination: destinations[index],
      plan: plans[index],
    }));
  }, [logs, storedVehicles, chosenDestinations]);

  return {
    answers,
    logPreviews,
    error,
    setAnswer(answer) {
      setAnswers({ ...answers, ...answer });
      // An answer can change which vehicles have usable rows, and with that their indexes.
      setChosenDestinations({});
    },
    setDestination: (logIndex, destination) =>
      setChosenDestinations({ ...chosenDestinations, [logIndex]: destination }),
  };
}
