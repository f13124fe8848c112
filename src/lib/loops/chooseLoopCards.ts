import sortBy from 'lodash/sortBy';
import {LABEL_RULES, type LoopLabel} from './loopLabels';
import type {MeasuredCandidate} from './measureCandidates';

/** The label score that a candidate loses for each step down the server's quality order. */
const RANK_PENALTY = 0.02;

export interface LoopCard extends MeasuredCandidate {
  /** Null for a plain loop. */
  label: LoopLabel | null;
}

export interface MissingCard {
  label: LoopLabel;
  /** `duplicate` means that every candidate that meets the label is on another card. */
  reason: 'noMatch' | 'duplicate';
}

export interface LoopSelection {
  cards: LoopCard[];
  missingCards: MissingCard[];
  /** The candidates on no card, best first. */
  otherCards: LoopCard[];
}

type Assignment = (MeasuredCandidate | null)[];

function listMatches(
  candidates: readonly MeasuredCandidate[],
  label: LoopLabel,
): MeasuredCandidate[] {
  const {isMet, getScore} = LABEL_RULES[label];
  return sortBy(
    candidates.filter(isMet),
    candidate =>
      candidates.indexOf(candidate) * RANK_PENALTY - getScore(candidate),
  );
}

function countAssigned(assignment: Assignment): number {
  return assignment.filter(Boolean).length;
}

/** Gives each list a distinct candidate, filling the most lists and then preferring earlier matches. */
function assignCandidates(
  matchLists: MeasuredCandidate[][],
  assigned: Assignment = [],
): Assignment {
  if (assigned.length === matchLists.length) {
    return assigned;
  }
  // Other lists take fewer candidates than there are lists, so later matches are never needed.
  const matches = matchLists[assigned.length]
    .slice(0, matchLists.length)
    .filter(match => !assigned.includes(match));
  return [...matches, null]
    .map(match => assignCandidates(matchLists, [...assigned, match]))
    .reduce((best, next) =>
      countAssigned(next) > countAssigned(best) ? next : best,
    );
}

/** `candidates` are ordered best first. A card has a label only if it meets the label's threshold. */
export function chooseLoopCards(
  candidates: readonly MeasuredCandidate[],
  labels: readonly LoopLabel[],
): LoopSelection {
  const matchLists = labels.map(label => listMatches(candidates, label));
  const cards: LoopCard[] = [];
  const missingCards: MissingCard[] = [];
  assignCandidates(matchLists).forEach((candidate, index) => {
    const label = labels[index];
    if (candidate) {
      cards.push({...candidate, label});
    } else {
      missingCards.push({
        label,
        reason: matchLists[index].length > 0 ? 'duplicate' : 'noMatch',
      });
    }
  });
  if (cards.length === 0 && candidates.length > 0) {
    cards.push({...candidates[0], label: null});
  }
  const otherCards = candidates
    .filter(({id}) => !cards.some(card => card.id === id))
    .map(candidate => ({...candidate, label: null}));
  return {cards, missingCards, otherCards};
}
