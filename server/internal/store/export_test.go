package store

import "context"

type Pipeline = pipeline

func (p *pipeline) Exec(statement string, args ...any) { p.exec(statement, args...) }

func (p *pipeline) List(destination any, query string, args ...any) {
	p.list(destination, query, args...)
}

func (s *Store) RunPipeline(ctx context.Context, p *pipeline) error {
	return s.Transact(ctx, func(tx *Tx) error { return tx.runPipeline(ctx, p) })
}
