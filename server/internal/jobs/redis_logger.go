package jobs

import (
	"context"
	"sync"

	"github.com/redis/go-redis/v9"
)

// silenceRedisLogger replaces go-redis's process-wide logger, which prints lost connections as unstructured text.
var silenceRedisLogger = sync.OnceFunc(func() { redis.SetLogger(discardLogger{}) })

type discardLogger struct{}

func (discardLogger) Printf(context.Context, string, ...any) {}
