package apitest

import (
	"context"
	"errors"

	"github.com/redis/go-redis/v9"
)

// DeleteQueues deletes the job queues of namespace from Redis.
func DeleteQueues(ctx context.Context, redisURL, namespace string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()

	var errs []error
	keys := client.Scan(ctx, 0, "asynq:{"+namespace+"*", 1000).Iterator()
	for keys.Next(ctx) {
		errs = append(errs, client.Del(ctx, keys.Val()).Err())
	}
	queueNames := client.SScan(ctx, "asynq:queues", 0, namespace+"*", 1000).Iterator()
	for queueNames.Next(ctx) {
		errs = append(errs, client.SRem(ctx, "asynq:queues", queueNames.Val()).Err())
	}
	return errors.Join(append(errs, keys.Err(), queueNames.Err())...)
}
