import type { OperatorRecord, Prediction, ServiceAlert } from '@/core/arrivals/types';
import type { ArrivalsQuery, ArrivalsSource } from '@/services/arrivals';

/** Answers with nothing until a test sets its fields. */
export class FakeArrivalsSource implements ArrivalsSource {
  predictions: Prediction[] = [];
  alerts: ServiceAlert[] = [];
  /** Every request rejects with it. */
  error: Error | null = null;
  delayMs = 0;
  /** The query of each request for predictions. */
  readonly queries: ArrivalsQuery[] = [];

  getPredictions(query: ArrivalsQuery): Promise<Prediction[]> {
    this.queries.push(query);
    return this.answerQuery(query, this.predictions);
  }

  getAlerts(query: ArrivalsQuery): Promise<ServiceAlert[]> {
    return this.answerQuery(query, this.alerts);
  }

  private async answerQuery<Item extends OperatorRecord>(
    query: ArrivalsQuery,
    records: Item[],
  ): Promise<Item[]> {
    if (this.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
    if (this.error) {
      throw this.error;
    }
    return records.filter(({ stopId, routeId, direction }) =>
      'stopIds' in query
        ? query.stopIds.includes(stopId)
        : query.routeId === routeId && query.direction === direction,
    );
  }
}
