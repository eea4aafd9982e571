from dev.samples.common import SampleBuilders

SAMPLE_BUILDERS: SampleBuilders = {}
