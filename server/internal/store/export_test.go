package store

import "context"

type Pipeline = pipeline

const MaxPacketBytes = maxPacketBytes

func (p *pipeline) Exec(text string, args ...any) { p.exec(text, args...) }

func (p *pipeline) List(destination any, query string, args ...any) {
	p.list(destination, query, args...)
}

func (s *Store) RunPipeline(ctx context.Context, p *pipeline) error {
	return s.Transact(ctx, func(tx *Tx) error { return tx.runPipeline(ctx, p) })
}
